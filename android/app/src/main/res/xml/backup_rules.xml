<!-- Android 11 and older. The notebook alone: by default the camera's leftovers would go too. -->
<full-backup-content>
  <include domain="file" path="notebook/"/>
</full-backup-content>
