<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <!-- Local runners use HTTP, and Android cannot allow it by address range. The provider and tool
         server editors ask for confirmation before they save an HTTP address of a public host. -->
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
            <!-- As on iOS, a self-hosted server can use a certificate authority that the user installed. -->
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
