<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp" android:height="48dp" android:viewportWidth="48" android:viewportHeight="48">
  <path android:fillColor="#F5F2ED"
    android:pathData="M2,24a22,22 0 1 0 44,0a22,22 0 1 0 -44,0" />
  <path android:strokeColor="#1A1815" android:strokeWidth="2" android:strokeLineCap="round" android:strokeLineJoin="round"
    android:pathData="M16,14v5q0,4 4,4t4,-4v-5M20,14v20M32,34v-20q-4,3 -4,12h4" />
</vector>
