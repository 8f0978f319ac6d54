<!-- Previews show this amber. At run time a color filter replaces it and keeps the alpha. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="100dp"
    android:height="100dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path android:pathData="M0,0 H100 V100 H0 Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:centerX="50"
                android:centerY="50"
                android:gradientRadius="50"
                android:type="radial">
                <item android:color="#FFFF9F43" android:offset="0" />
                <item android:color="#F2FF9F43" android:offset="0.5" />
                <item android:color="#B3FF9F43" android:offset="0.6" />
                <item android:color="#4DFF9F43" android:offset="0.68" />
                <item android:color="#14FF9F43" android:offset="0.82" />
                <item android:color="#00FF9F43" android:offset="1" />
            </gradient>
        </aapt:attr>
    </path>
</vector>
