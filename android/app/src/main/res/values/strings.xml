<resources>
    <string name="app_name" translatable="false">Cartlight</string>
</resources>
