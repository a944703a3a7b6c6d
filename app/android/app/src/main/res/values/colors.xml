<resources>
    <color name="ground">#EEF3E6</color>
    <color name="primary">#2F5D34</color>
    <color name="icon_background">#2F5D34</color>
</resources>
