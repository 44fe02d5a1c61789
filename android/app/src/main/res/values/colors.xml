<resources>
    <color name="accent">#15803D</color>
    <color name="launch_background">#000000</color>
</resources>
