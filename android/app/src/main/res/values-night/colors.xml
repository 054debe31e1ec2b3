<resources>
    <color name="app_background">#111512</color>
    <color name="app_primary">#8FD9BC</color>
</resources>
