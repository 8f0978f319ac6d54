<!-- The gallery picture before Android 12, which introduced previewLayout. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item
        android:width="276dp"
        android:height="180dp"
        android:drawable="@drawable/widget_background"
        android:gravity="top|left"
        android:left="0dp"
        android:top="0dp" />
    <item
        android:width="112dp"
        android:height="112dp"
        android:drawable="@drawable/widget_glow"
        android:gravity="top|left"
        android:left="8dp"
        android:top="8dp" />
    <item
        android:width="48dp"
        android:height="48dp"
        android:drawable="@drawable/widget_button"
        android:gravity="top|left"
        android:left="8dp"
        android:top="124dp" />
    <item
        android:width="24dp"
        android:height="24dp"
        android:drawable="@drawable/ic_power"
        android:gravity="top|left"
        android:left="20dp"
        android:top="136dp" />
    <item
        android:width="48dp"
        android:height="48dp"
        android:drawable="@drawable/widget_button"
        android:gravity="top|left"
        android:left="64dp"
        android:top="124dp" />
    <item
        android:width="24dp"
        android:height="24dp"
        android:drawable="@drawable/ic_next_sound"
        android:gravity="top|left"
        android:left="76dp"
        android:top="136dp" />
    <item
        android:width="148dp"
        android:height="48dp"
        android:drawable="@drawable/widget_button"
        android:gravity="top|left"
        android:left="120dp"
        android:top="124dp" />
    <item
        android:width="24dp"
        android:height="24dp"
        android:drawable="@drawable/ic_asleep"
        android:gravity="top|left"
        android:left="182dp"
        android:top="136dp" />
</layer-list>
