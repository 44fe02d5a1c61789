<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Keep the list equal to those in data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="tillday.db" />
    <include domain="database" path="tillday.db-wal" />
    <include domain="file" path="." />
</full-backup-content>
