<!-- The same values as in src/shared/constants/theme.ts. The icon always has the night colours. -->
<resources>
    <color name="ground">#EDF1F7</color>
    <color name="accent">#00667F</color>
    <color name="text">#101A30</color>

    <color name="night_ground">#0F1729</color>
    <color name="night_accent">#3FD4EE</color>
    <color name="night_text">#F4F7FC</color>
</resources>
