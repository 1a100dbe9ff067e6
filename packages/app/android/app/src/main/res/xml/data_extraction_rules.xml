<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, allowBackup no longer stops a move to a new phone, where the encrypted token could not be read. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
