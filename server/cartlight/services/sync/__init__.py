"""Push and pull.

A push loads a `WorkingSet` (`loading`), applies each op to it in memory (`operations`, with the
pure rules of `resolution`), and writes the changed rows back (`saving`).
"""
