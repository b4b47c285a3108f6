<resources>
  <color name="accent">#B94606</color>
  <color name="app_background">#FFFFFF</color>
  <color name="ic_launcher_background">#E6630F</color>
</resources>
