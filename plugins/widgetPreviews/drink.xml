<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="160dp" android:height="160dp" android:viewportWidth="160" android:viewportHeight="160">
  <path android:fillColor="#FFFFFF"
    android:pathData="M24,0h112q24,0 24,24v112q0,24 -24,24h-112q-24,0 -24,-24v-112q0,-24 24,-24z" />
  <path android:fillColor="#F1EDE7"
    android:pathData="M24,12h112q12,0 12,12v112q0,12 -12,12h-112q-12,0 -12,-12v-112q0,-12 12,-12z" />
  <path android:strokeColor="#1A1815" android:strokeWidth="2" android:strokeLineCap="round" android:strokeLineJoin="round"
    android:pathData="M62,66h30v14q0,10 -10,10h-10q-10,0 -10,-10zM92,69h3a5.5,5.5 0 0 1 0,11h-3M60,96h34" />
</vector>
