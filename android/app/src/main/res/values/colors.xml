<resources>
    <!-- Tokens of src/theme/colors.ts; scripts/check-android-resources.ts compares them. -->
    <color name="background">#EEF1F6</color>
    <color name="surface">#FFFFFF</color>
    <color name="on_surface_variant">#515E73</color>
    <color name="primary">#2C5A9B</color>

    <!-- The icon keeps its light colours in the dark appearance. -->
    <color name="icon_primary">#2C5A9B</color>
    <color name="icon_on_primary">#FFFFFF</color>
    <color name="icon_inverse_primary">#A9C9F6</color>
</resources>
