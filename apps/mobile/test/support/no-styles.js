// Jest lays nothing out, so stylesheets are left empty.
