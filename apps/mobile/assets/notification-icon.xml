<?xml version="1.0" encoding="utf-8"?>
<!-- Android uses only the alpha channel of a status bar icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M2,12a10,10 0,1 0,20 0a10,10 0,1 0,-20 0M6,4C10.8,8 10.8,16 6,20M18,4C13.2,8 13.2,16 18,20"
    android:strokeColor="#FFFFFFFF"
    android:strokeWidth="2" />
</vector>
