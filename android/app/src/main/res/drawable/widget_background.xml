<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners android:radius="24dp" />
    <gradient
        android:angle="270"
        android:centerColor="@color/screen_middle"
        android:centerY="0.58"
        android:endColor="@color/screen_bottom"
        android:startColor="@color/screen_top" />
</shape>
