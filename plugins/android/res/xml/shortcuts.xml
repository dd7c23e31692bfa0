<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut
    android:shortcutId="camera"
    android:icon="@drawable/shortcut_camera"
    android:shortcutShortLabel="@string/shortcut_camera">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="afterfork://camera"
      android:targetPackage="app.afterfork.diary"
      android:targetClass="app.afterfork.diary.LinkActivity" />
  </shortcut>

  <shortcut
    android:shortcutId="meal"
    android:icon="@drawable/shortcut_meal"
    android:shortcutShortLabel="@string/shortcut_meal">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="afterfork://meal/new"
      android:targetPackage="app.afterfork.diary"
      android:targetClass="app.afterfork.diary.LinkActivity" />
  </shortcut>

  <shortcut
    android:shortcutId="stool"
    android:icon="@drawable/shortcut_stool"
    android:shortcutShortLabel="@string/shortcut_stool">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="afterfork://stool"
      android:targetPackage="app.afterfork.diary"
      android:targetClass="app.afterfork.diary.LinkActivity" />
  </shortcut>

  <capability android:name="actions.intent.RECORD_FOOD_OBSERVATION">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="afterfork://meal/new{?text}" />
      <parameter android:name="foodObservation.aboutFood.name" android:key="text" />
    </intent>
  </capability>
</shortcuts>
