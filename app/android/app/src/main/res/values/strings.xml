<resources>
    <string name="app_name" translatable="false">Online Classes</string>
    <string name="in_class">You are in a live class</string>
    <string name="microphone_on">The class can hear you</string>
</resources>
