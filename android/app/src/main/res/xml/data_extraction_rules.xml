<?xml version="1.0" encoding="utf-8"?>
<!--
  Android 12 and later. The "file" domain holds the logo. The preference cache and the scheduled
  reminder are omitted, because the app rebuilds both from the database.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="tillday.db" />
        <include domain="database" path="tillday.db-wal" />
        <include domain="file" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="tillday.db" />
        <include domain="database" path="tillday.db-wal" />
        <include domain="file" path="." />
    </device-transfer>
</data-extraction-rules>
