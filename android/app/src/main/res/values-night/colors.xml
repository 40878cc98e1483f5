<resources>
  <color name="paper">#10151F</color>
</resources>
