<resources>
  <color name="accent">#FF9A4D</color>
  <color name="app_background">#1B222C</color>
</resources>
