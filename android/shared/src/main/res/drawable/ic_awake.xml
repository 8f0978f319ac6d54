<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M8,12 A4,4 0 0 0 16,12 A4,4 0 0 0 8,12 Z M12,2 V4 M12,20 V22 M2,12 H4 M20,12 H22 M5,5 L6.4,6.4 M17.6,17.6 L19,19 M5,19 L6.4,17.6 M17.6,6.4 L19,5"
        android:strokeWidth="2"
        android:strokeColor="@color/text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
