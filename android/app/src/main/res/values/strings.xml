<resources>
    <string name="app_name">Backflow Recorder</string>
</resources>
