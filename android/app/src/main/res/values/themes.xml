<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="LullbeatTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="colorPrimary">@color/screen_top</item>
        <item name="colorPrimaryDark">@color/screen_top</item>
        <item name="android:colorBackground">@color/screen_top</item>
        <item name="android:windowBackground">@color/screen_top</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/screen_top</item>
        <item name="android:navigationBarColor">@color/screen_top</item>
        <!-- When true, React Native makes the navigation bar follow the system's light mode. -->
        <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="alertDialogTheme">@style/LullbeatAlertDialog</item>
        <item name="android:datePickerDialogTheme">@style/LullbeatPickerDialog</item>
        <item name="android:timePickerDialogTheme">@style/LullbeatPickerDialog</item>
    </style>

    <style name="LullbeatAlertDialog" parent="Theme.AppCompat.Dialog.Alert">
        <item name="colorAccent">@color/accent</item>
        <item name="android:windowBackground">@drawable/dialog_background</item>
    </style>

    <style name="LullbeatPickerDialog" parent="Theme.AppCompat.Dialog">
        <item name="colorAccent">@color/accent</item>
        <item name="android:windowBackground">@drawable/dialog_background</item>
        <item name="android:datePickerStyle">@style/LullbeatDatePicker</item>
        <item name="android:timePickerStyle">@style/LullbeatTimePicker</item>
    </style>

    <style name="LullbeatDatePicker" parent="android:Widget.Material.DatePicker">
        <item name="android:headerBackground">@android:color/transparent</item>
    </style>

    <style name="LullbeatTimePicker" parent="android:Widget.Material.TimePicker">
        <item name="android:headerBackground">@android:color/transparent</item>
        <item name="android:numbersBackgroundColor">@color/screen_top</item>
    </style>
</resources>
