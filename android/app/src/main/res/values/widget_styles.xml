<!-- A launcher cannot load an app's fonts, so widgets use the system font. -->
<resources>
    <style name="WidgetGlow">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:scaleType">fitCenter</item>
        <item name="android:src">@drawable/widget_glow</item>
    </style>

    <style name="WidgetIconButton">
        <item name="android:layout_width">48dp</item>
        <item name="android:layout_height">48dp</item>
        <item name="android:background">@drawable/widget_button</item>
        <item name="android:scaleType">center</item>
    </style>

    <style name="WidgetPowerButton" parent="@style/WidgetIconButton">
        <item name="android:background">@drawable/widget_accent_button</item>
        <item name="android:contentDescription">@string/turn_on</item>
        <item name="android:src">@drawable/ic_power</item>
        <item name="android:tint">@color/text_on_accent</item>
    </style>

    <style name="WidgetText">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">end</item>
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/text</item>
        <item name="android:textSize">14sp</item>
    </style>
</resources>
