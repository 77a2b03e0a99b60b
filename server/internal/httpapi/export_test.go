package httpapi

// ListChangeHandlers lets the access tests enumerate the registered change types.
var ListChangeHandlers = listChangeHandlers
