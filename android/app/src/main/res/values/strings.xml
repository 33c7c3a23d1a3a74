<resources>
    <string name="app_name">Checkline</string>
</resources>
