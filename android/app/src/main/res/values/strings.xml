<resources>
    <string name="app_name">Lampstand</string>
</resources>
