<resources>
    <color name="background">#0E1219</color>
    <color name="surface">#181E29</color>
    <color name="on_surface_variant">#A7B3C6</color>
    <color name="primary">#9EC2F4</color>
</resources>
