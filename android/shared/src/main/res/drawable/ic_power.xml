<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12,3 V12 M6.5,6.5 A8.5,8.5 0 1 0 17.5,6.5"
        android:strokeWidth="2"
        android:strokeColor="@color/text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
