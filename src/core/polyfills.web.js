// A browser lacks nothing that the app uses.
