<resources>
  <string name="app_name">Galpi</string>
</resources>
