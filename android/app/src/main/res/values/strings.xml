<resources>
    <string name="app_name">Strandline</string>
</resources>
