<!-- Android 12 and later. The same rule as backup_rules.xml. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="notebook/"/>
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="notebook/"/>
  </device-transfer>
</data-extraction-rules>
