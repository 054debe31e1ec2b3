<resources>
    <color name="app_background">#F7F7F3</color>
    <color name="app_primary">#1F6650</color>
    <color name="logo_background">#1F6650</color>
</resources>
