<!-- The gallery picture before Android 12, which introduced previewLayout. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item
        android:width="150dp"
        android:height="150dp"
        android:drawable="@drawable/widget_background"
        android:gravity="top|left"
        android:left="0dp"
        android:top="0dp" />
    <item
        android:width="114dp"
        android:height="114dp"
        android:drawable="@drawable/widget_glow"
        android:gravity="top|left"
        android:left="8dp"
        android:top="8dp" />
    <item
        android:width="48dp"
        android:height="48dp"
        android:drawable="@drawable/widget_button"
        android:gravity="top|left"
        android:left="94dp"
        android:top="94dp" />
    <item
        android:width="24dp"
        android:height="24dp"
        android:drawable="@drawable/ic_power"
        android:gravity="top|left"
        android:left="106dp"
        android:top="106dp" />
</layer-list>
