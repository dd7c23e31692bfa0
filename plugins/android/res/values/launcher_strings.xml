<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="shortcut_camera">Meal photo</string>
  <string name="shortcut_meal">Add meal</string>
  <string name="shortcut_stool">Log a type</string>
  <string name="stool_widget_name">Types 1–7</string>
  <string name="stool_widget_purpose">Log a Bristol type with one tap.</string>
  <string name="drink_widget_name">Top drink</string>
  <string name="drink_widget_purpose">Log your usual drink with one tap.</string>
</resources>
