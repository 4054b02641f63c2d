<?xml version="1.0" encoding="utf-8"?>
<!-- Android 8 and earlier cannot encrypt a backup end to end, so these rules select no file. -->
<full-backup-content>
  <include domain="file" path="mmkv" />
  <exclude domain="file" path="mmkv" />
</full-backup-content>
