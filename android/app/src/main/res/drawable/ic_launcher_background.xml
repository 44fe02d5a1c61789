<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from src/assets/icon.svg by "npm run icons". -->
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:startColor="#14532D"
        android:endColor="#15803D" />
</shape>
