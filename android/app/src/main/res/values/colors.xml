<resources>
    <color name="app_background">#F9FAFB</color>
    <color name="app_primary">#15803D</color>
</resources>
