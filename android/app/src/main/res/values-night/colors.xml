<resources>
    <color name="ground">@color/night_ground</color>
    <color name="accent">@color/night_accent</color>
    <color name="text">@color/night_text</color>
</resources>
