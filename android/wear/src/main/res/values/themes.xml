<resources>
    <!-- The quality guidelines for Wear OS require a black background. -->
    <style name="LullbeatTheme" parent="@android:style/Theme.DeviceDefault">
        <item name="android:windowBackground">@android:color/black</item>
    </style>

    <style name="LullbeatSplashTheme" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@android:color/black</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/splash_icon</item>
        <item name="postSplashScreenTheme">@style/LullbeatTheme</item>
    </style>
</resources>
