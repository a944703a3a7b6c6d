<resources>
    <color name="ground">#111A13</color>
    <color name="primary">#A5D68F</color>
</resources>
