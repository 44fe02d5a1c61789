<resources>
    <string name="app_name" translatable="false">Tillday</string>
</resources>
