<resources>
  <color name="paper">#FAFCFF</color>
  <color name="icon_background">#1F3F94</color>
</resources>
