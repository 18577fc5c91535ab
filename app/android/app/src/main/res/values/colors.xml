<resources>
    <color name="night">#211A3A</color>
    <color name="magenta">#E0217F</color>
</resources>
