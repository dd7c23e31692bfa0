<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp" android:height="48dp" android:viewportWidth="48" android:viewportHeight="48">
  <path android:fillColor="#F5F2ED"
    android:pathData="M2,24a22,22 0 1 0 44,0a22,22 0 1 0 -44,0" />
  <path android:strokeColor="#1A1815" android:strokeWidth="2" android:strokeLineCap="round" android:strokeLineJoin="round"
    android:pathData="M16,18h3l2,-3h6l2,3h3q2,0 2,2v10q0,2 -2,2h-16q-2,0 -2,-2v-10q0,-2 2,-2zM20.5,24.5a3.5,3.5 0 1 0 7,0a3.5,3.5 0 1 0 -7,0" />
</vector>
