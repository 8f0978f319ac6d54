<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12,20.5 C9,18 3,14 3,9 C3,3.5 10,2.5 12,7 C14,2.5 21,3.5 21,9 C21,14 15,18 12,20.5 Z"
        android:strokeWidth="2"
        android:strokeColor="@color/text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
