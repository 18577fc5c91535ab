<resources>
    <string name="in_class">आप लाइव क्लास में हैं</string>
    <string name="microphone_on">क्लास आपको सुन सकती है</string>
</resources>
