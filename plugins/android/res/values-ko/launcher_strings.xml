<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="shortcut_camera">식사 사진</string>
  <string name="shortcut_meal">식사 추가</string>
  <string name="shortcut_stool">배변 기록</string>
  <string name="stool_widget_name">1–7형</string>
  <string name="stool_widget_purpose">한 번 눌러 브리스톨 유형을 기록해요.</string>
  <string name="drink_widget_name">자주 마시는 음료</string>
  <string name="drink_widget_purpose">한 번 눌러 자주 마시는 음료를 기록해요.</string>
</resources>
