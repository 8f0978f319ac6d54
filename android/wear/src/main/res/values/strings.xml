<resources>
    <string name="app_name">Lullbeat</string>

    <string name="connecting">Connecting to your phone…</string>
    <string name="unreachable_title">Can’t reach your phone</string>
    <string name="unreachable_text">Keep it nearby with Bluetooth on and Lullbeat installed. Still trying…</string>
    <string name="no_access_title">Open Lullbeat on your phone</string>
    <string name="no_access_text">The watch works once the app is unlocked there.</string>
    <string name="open_on_phone">Open on phone</string>
    <string name="dismiss">OK</string>

    <string name="not_delivered_title">That didn’t reach your phone</string>
    <string name="not_delivered_text">Move closer and try again.</string>
    <string name="start_refused_title">Your phone didn’t start</string>
    <string name="start_refused_text">Turn it on there. Then the watch can control it.</string>
    <string name="not_applied_title">Nothing changed</string>
    <string name="not_applied_text">Open Lullbeat on your phone to finish this.</string>
    <string name="opened_title">Check your phone</string>
    <string name="opened_text">Unlock it to see Lullbeat.</string>

    <string name="volume_down">Volume down</string>
    <string name="volume_up">Volume up</string>
    <string name="volume_percent">%1$d%%</string>
    <string name="volume_description">Volume %1$d%%</string>

    <string name="status_awake">Baby is awake</string>

    <string name="heart_title">Follow heart</string>
    <string name="heart_bpm">%1$d BPM</string>
    <string name="start_measuring">Start measuring</string>
    <string name="stop_measuring">Stop measuring</string>
    <string name="open_settings">Open settings</string>
    <string name="heart_stopped">Your heart rate sets the tempo on your phone. Lullbeat keeps no history.</string>
    <string name="heart_no_reading">No reading yet. Keep the watch snug on your wrist.</string>
    <string name="heart_followed">The light follows your heart.</string>
    <string name="heart_not_followed">Turn on the light and Follow heart on your phone.</string>
    <string name="heart_unused">Measuring stopped because your phone wasn’t following.</string>
    <string name="heart_permission_denied">Allow Lullbeat to read your heart rate in settings.</string>
    <string name="heart_workout_in_progress">Another app is tracking a workout. End it first.</string>
    <string name="heart_unavailable">Couldn’t read your heart rate. Check the fit and try again.</string>
    <string name="measuring_notification">Measuring heart rate</string>
</resources>
