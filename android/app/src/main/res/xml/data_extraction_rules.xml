<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
  </cloud-backup>

  <!-- A new tablet receives the library and its records, but not the device id or the drive directory. -->
  <device-transfer>
    <include domain="file" path="library/documents" />
    <include domain="database" path="." />
  </device-transfer>
</data-extraction-rules>
