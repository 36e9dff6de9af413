# Raises the pitch at the end of a yes/no question, in place. RHVoice reads one as a statement.
form Rise
  sentence path
endform

sound = Read from file: path$
manipulation = To Manipulation: 0.01, 60, 350
tier = Extract pitch tier
points = Get number of points
finish = Get time from index: points
level = Get mean (points): 0, 0
onset = finish - 0.35
Remove points between: onset - 0.1, finish + 1
Add point: onset, level * 0.95
Add point: finish, level * 1.55

selectObject: manipulation, tier
Replace pitch tier
selectObject: manipulation
Get resynthesis (overlap-add)
nowarn Save as WAV file: path$
