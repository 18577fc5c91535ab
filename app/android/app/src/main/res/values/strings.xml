<resources>
    <string name="app_name">Online Classes</string>
    <string name="microphone_on">The class can hear you</string>
</resources>
