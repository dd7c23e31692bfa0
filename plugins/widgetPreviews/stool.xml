<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="160dp" android:height="160dp" android:viewportWidth="160" android:viewportHeight="160">
  <path android:fillColor="#FFFFFF"
    android:pathData="M24,0h112q24,0 24,24v112q0,24 -24,24h-112q-24,0 -24,-24v-112q0,-24 24,-24z" />
  <path android:fillColor="#B93A32"
    android:pathData="M24,12h7q12,0 12,12v42q0,12 -12,12h-7q-12,0 -12,-12v-42q0,-12 12,-12z" />
  <path android:strokeColor="#FFFFFF" android:strokeWidth="2" android:strokeLineCap="round" android:strokeLineJoin="round"
    android:pathData="M24.5,42l4,-3v12" />
  <path android:fillColor="#EA8C82"
    android:pathData="M59,12h7q12,0 12,12v42q0,12 -12,12h-7q-12,0 -12,-12v-42q0,-12 12,-12z" />
  <path android:strokeColor="#1A1815" android:strokeWidth="2" android:strokeLineCap="round" android:strokeLineJoin="round"
    android:pathData="M58.5,42c1,-5 10,-3 7,2l-7,7h8" />
  <path android:fillColor="#8CC49A"
    android:pathData="M94,12h7q12,0 12,12v42q0,12 -12,12h-7q-12,0 -12,-12v-42q0,-12 12,-12z" />
  <path android:strokeColor="#1A1815" android:strokeWidth="2" android:strokeLineCap="round" android:strokeLineJoin="round"
    android:pathData="M94,41c3,-5 11,2 3,4c9,0 2,10 -3.5,4" />
  <path android:fillColor="#27794F"
    android:pathData="M129,12h7q12,0 12,12v42q0,12 -12,12h-7q-12,0 -12,-12v-42q0,-12 12,-12z" />
  <path android:strokeColor="#FFFFFF" android:strokeWidth="2" android:strokeLineCap="round" android:strokeLineJoin="round"
    android:pathData="M134.5,51v-12l-6.5,9h9" />
  <path android:fillColor="#B5DBA6"
    android:pathData="M24,82h19q12,0 12,12v42q0,12 -12,12h-19q-12,0 -12,-12v-42q0,-12 12,-12z" />
  <path android:strokeColor="#1A1815" android:strokeWidth="2" android:strokeLineCap="round" android:strokeLineJoin="round"
    android:pathData="M37,109h-6l-1,5.5c10,-4 9,11 -0.5,5" />
  <path android:fillColor="#F7B26A"
    android:pathData="M70.5,82h19q12,0 12,12v42q0,12 -12,12h-19q-12,0 -12,-12v-42q0,-12 12,-12z" />
  <path android:strokeColor="#1A1815" android:strokeWidth="2" android:strokeLineCap="round" android:strokeLineJoin="round"
    android:pathData="M81.5,109l-4.5,6.5a3.6,3.6 0 1 0 0.5,-0.6" />
  <path android:fillColor="#E67E22"
    android:pathData="M117,82h19q12,0 12,12v42q0,12 -12,12h-19q-12,0 -12,-12v-42q0,-12 12,-12z" />
  <path android:strokeColor="#1A1815" android:strokeWidth="2" android:strokeLineCap="round" android:strokeLineJoin="round"
    android:pathData="M122.5,109h8l-5.5,12" />
</vector>
