<resources>
    <string name="app_name">Lullbeat</string>
    <string name="open_app">Open Lullbeat to continue</string>

    <string name="live_display_channel_name">Timer and buttons</string>
    <string name="live_display_channel_description">Shows the timer, Pause, Next sound and Asleep while Lullbeat is on.</string>
</resources>
