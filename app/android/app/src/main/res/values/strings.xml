<resources>
    <string name="app_name">Online Classes</string>
</resources>
