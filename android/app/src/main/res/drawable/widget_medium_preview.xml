<!-- The gallery picture before Android 12, which introduced previewLayout. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item
        android:width="310dp"
        android:height="140dp"
        android:drawable="@drawable/widget_background"
        android:gravity="top|left"
        android:left="0dp"
        android:top="0dp" />
    <item
        android:width="124dp"
        android:height="124dp"
        android:drawable="@drawable/widget_glow"
        android:gravity="top|left"
        android:left="8dp"
        android:top="8dp" />
    <item
        android:width="48dp"
        android:height="48dp"
        android:drawable="@drawable/widget_button"
        android:gravity="top|left"
        android:left="136dp"
        android:top="46dp" />
    <item
        android:width="24dp"
        android:height="24dp"
        android:drawable="@drawable/ic_power"
        android:gravity="top|left"
        android:left="148dp"
        android:top="58dp" />
    <item
        android:width="48dp"
        android:height="48dp"
        android:drawable="@drawable/widget_button"
        android:gravity="top|left"
        android:left="192dp"
        android:top="46dp" />
    <item
        android:width="24dp"
        android:height="24dp"
        android:drawable="@drawable/ic_next_sound"
        android:gravity="top|left"
        android:left="204dp"
        android:top="58dp" />
    <item
        android:width="48dp"
        android:height="48dp"
        android:drawable="@drawable/widget_button"
        android:gravity="top|left"
        android:left="248dp"
        android:top="46dp" />
    <item
        android:width="24dp"
        android:height="24dp"
        android:drawable="@drawable/ic_asleep"
        android:gravity="top|left"
        android:left="260dp"
        android:top="58dp" />
</layer-list>
