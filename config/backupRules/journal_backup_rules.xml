<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. files/SQLite holds the journals and the device preferences. -->
<full-backup-content>
  <include domain="file" path="SQLite" />
</full-backup-content>
